import { lightFormat } from 'date-fns/lightFormat';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

// Each function resolves to a list of `{ uri, fileName, mime }`, which is empty when the user cancels.

const PHOTO_QUALITY = 0.8;

function describePhoto({ uri, fileName, mimeType }) {
  const mime = mimeType ?? 'image/jpeg';
  const defaultName = `photo-${lightFormat(Date.now(), 'yyyyMMdd-HHmmss')}.${mime.split('/')[1]}`;
  return { uri, mime, fileName: fileName ?? defaultName };
}

export async function pickDocuments() {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, fileName: name, mime: mimeType }));
}

export async function pickPhotos() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    quality: PHOTO_QUALITY,
    // JPEG instead of HEIC, which many mail clients cannot show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(describePhoto);
}

export async function capturePhoto(cameraView) {
  const { uri } = await cameraView.takePictureAsync({ quality: PHOTO_QUALITY, imageType: 'jpg' });
  return [describePhoto({ uri })];
}
