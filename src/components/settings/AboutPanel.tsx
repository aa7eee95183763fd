import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { Hairline, Panel } from '@/components/common/Panel';
import { CaptionText, HeadingText } from '@/components/common/Typography';

export function AboutPanel(): ReactNode {
  return (
    <>
      <Panel heading="Responsible use">
        <CaptionText>
          Cutcard is for study only. It promises no winnings, and it has no link to any casino or
          real-money game. Using a device at a real table is against the law in many places.
        </CaptionText>
        <Hairline />
        <HeadingText>Privacy</HeadingText>
        <CaptionText>
          No account, no tracking, no network. Your data stays on this device unless you export it.
        </CaptionText>
      </Panel>
      <CaptionText size="xs" color="$muted" textAlign="center">
        Cutcard {Constants.expoConfig?.version}
      </CaptionText>
    </>
  );
}
