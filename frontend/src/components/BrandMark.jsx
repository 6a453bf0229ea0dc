import { Image } from 'expo-image';
import markImage from '../../assets/mark.png';

export function BrandMark({ size }) {
  return <Image source={markImage} alt="" accessibilityLabel="" style={{ width: size, height: size }} />;
}
