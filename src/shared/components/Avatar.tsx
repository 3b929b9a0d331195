import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../formatting/text';
import { borderRadii, type ColorToken, getTint } from '../theme';
import { Typography } from './Typography';

const INITIALS_COLORS: ColorToken[] = ['blue', 'violet', 'success', 'warning'];

type Props = { name: string; photoUrl?: string | null; size?: number };

/** The initials stay behind the photo, so they show while it loads and when it cannot. */
export function Avatar({ name, photoUrl, size = 40 }: Props): ReactElement {
  const nameHash = [...name].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 9973, 0);
  const color = INITIALS_COLORS[nameHash % INITIALS_COLORS.length] ?? 'blue';

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: getTint(color) }]}>
      <Typography
        variant={size >= 64 ? 'title' : 'small'}
        weight="bold"
        color={color}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Typography>
      {photoUrl ? (
        // A child's photo is kept in memory only, so that none stays on the phone after sign-out.
        <Image
          source={photoUrl}
          recyclingKey={name}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: borderRadii.full,
  },
});
