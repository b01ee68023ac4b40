import { styled, View } from '@tamagui/core';

// Made from Tamagui's core, because its full kit would add a megabyte of parts that the app has no use for.
export const XStack = styled(View, { flexDirection: 'row' });
export const YStack = styled(View, { flexDirection: 'column' });
