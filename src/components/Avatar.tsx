import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { isBehindProxy } from '@/connection/session';
import type { Person } from '@/domain/person';
import { useAvatarSource } from '@/queries/useAddress';
import { defineStyles, fonts, radius } from '@/styles';
import { loadPicture } from './frame/pictures';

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
  const [fetched, setFetched] = useState<{ from: string; uri?: string }>();
  const uri = (fetched?.from === source?.uri && fetched?.uri) || source?.uri;

  // The image view follows redirects, so it never gets a proxy's headers: the app fetches such a picture itself.
  async function fetchThroughProxy() {
    if (!source || fetched?.from === source.uri || !(await isBehindProxy())) return;
    setFetched({ from: source.uri, uri: (await loadPicture(source.uri, false)).data });
  }

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.48 }]}>
        {person.login.charAt(0).toUpperCase()}
      </Text>
      {uri && (
        <Image
          source={{ uri }}
          onError={() => void fetchThroughProxy()}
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
