import { View } from 'react-native';
import { defineStyles, useAppTheme } from '../context/theme';
import { Text } from './Text';

const AVATAR_TONES = ['blue', 'green', 'purple', 'amber', 'red'];

export const AVAILABILITY_TONES = { available: 'green', busy: 'amber', ooo: 'grey' };

function getInitials(name) {
  const words = name
    .replace(/\(.*?\)|["'<>[\]]/g, '')
    .trim()
    .split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

/** Initials in a colour that follows from `name`. `status` adds a member's availability dot. */
export function Avatar({ name, size = 36, status }) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const checksum = [...name].reduce((total, character) => total + character.codePointAt(0), 0);
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tones[tone].fill }]}
    >
      <Text
        variant="bodyStrong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {getInitials(name)}
      </Text>
      {status && <View style={[styles.dot, { backgroundColor: tones[AVAILABILITY_TONES[status]].text }]} />}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  avatar: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
