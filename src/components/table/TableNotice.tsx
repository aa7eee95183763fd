import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/common/Glyph';
import { Touchable } from '@/components/common/Touchable';
import { CaptionText, StrongText } from '@/components/common/Typography';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import type { Notice } from './tableText';

interface TableNoticeProps {
  readonly notice: Notice;
  /** Opens the details, if there are any. */
  readonly onPress?: () => void;
}

export function TableNotice({ notice, onPress }: TableNoticeProps): ReactNode {
  const { glyph, color, title, detail } = notice;
  const style = [styles.notice, { borderColor: palette[color] }];
  const content = (
    <>
      <Glyph name={glyph} color={color} />
      <View role="alert" style={styles.text}>
        <StrongText size="sm" color={`$${color}`}>
          {title}
        </StrongText>
        <CaptionText size="xs">{detail}</CaptionText>
      </View>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Glyph name="chevron-right" size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    backgroundColor: palette.sheet,
  },
  text: { flexShrink: 1, paddingBottom: 2 },
});
