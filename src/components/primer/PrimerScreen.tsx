import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { FeltSurface } from '@/components/cards/FeltSurface';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { BodyText, TitleText } from '@/components/common/Typography';
import { AdvanceButton } from '@/components/drills/run/AdvanceButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { PRIMER_PAGES } from './primerPages';

export function PrimerScreen(): ReactNode {
  const [pageIndex, setPageIndex] = useState(0);
  const { title, Illustration, paragraphs } = PRIMER_PAGES[pageIndex];
  const isLastPage = pageIndex === PRIMER_PAGES.length - 1;
  useAnnouncement(title);

  function showNextPage(): void {
    if (isLastPage) router.replace('/drill/countdeck');
    else setPageIndex(pageIndex + 1);
  }

  return (
    // The key resets the scroll position for each page.
    <Screen
      key={pageIndex}
      title="Counting primer"
      subtitle={`Page ${pageIndex + 1} of ${PRIMER_PAGES.length}`}
      footer={
        <XStack gap="$sm">
          <Button
            label="Previous"
            isFlexible
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <AdvanceButton
            label={isLastPage ? 'Try counting' : 'Next'}
            isFlexible
            onPress={showNextPage}
          />
        </XStack>
      }
    >
      <FeltSurface
        flexGrow={1}
        minHeight={220}
        maxHeight={380}
        alignItems="center"
        justifyContent="center"
        gap="$md"
        paddingVertical="$lg"
      >
        <Illustration />
      </FeltSurface>
      <YStack gap="$sm">
        <TitleText size="xxl">{title}</TitleText>
        {paragraphs.map((paragraph) => (
          <BodyText key={paragraph} color="$secondary">
            {paragraph}
          </BodyText>
        ))}
      </YStack>
    </Screen>
  );
}
