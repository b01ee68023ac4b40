import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Person } from '@/domain/person';
import { useAvatarSource } from '@/queries/useAddress';
import { defineStyles, fonts, radius } from '@/styles';

interface Props {
  person: Pick<Person, 'login' | 'avatarPath'>;
  size?: number;
  /** The address to load from, before any server is saved. */
  base?: string;
}

/** The initial shows until the picture covers it, and stays if the picture fails. */
export const Avatar = memo(function Avatar({ person, size = 24, base }: Props) {
  const styles = useStyles();
  const source = useAvatarSource(person.avatarPath, base);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.48 }]}>
        {person.login.charAt(0).toUpperCase()}
      </Text>
      {source && (
        // The request may carry secret headers, so nothing of it goes to disk.
        <Image
          source={source}
          cachePolicy="memory"
          recyclingKey={person.avatarPath}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const useStyles = defineStyles((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: palette.fill,
  },
  initial: { fontFamily: fonts.strong, color: palette.muted },
}));
