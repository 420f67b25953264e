import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { ListCard } from '../../shared/components/card';
import { PageTitle } from '../../shared/components/headers';
import { InfoRow } from '../../shared/components/info-row';
import { ScreenFooter, ScreenScrollView } from '../../shared/components/screen';
import { SectionTitle } from '../../shared/components/section-title';
import { Text } from '../../shared/components/text';
import { ExportRow, TransferRow } from './deletion-alternatives';
import type { MemorialDeletionPreview } from './deletion-queries';
import { MemorialStatusRow } from './memorial-status-row';
import { PlaqueWarning } from './plaque-warning';

interface AccountDeletionReviewProps {
  memorials: MemorialDeletionPreview[];
  onContinue: () => void;
}

export function AccountDeletionReview({
  memorials,
  onContinue,
}: AccountDeletionReviewProps): ReactNode {
  return (
    <>
      <ScreenScrollView>
        <PageTitle overline="Step 1 of 2" title="Before you go" />
        <ListCard>
          <InfoRow
            icon="hide"
            label="Your account closes at once"
            detail="Your memorials and the tributes you wrote go offline with it."
          />
          <InfoRow
            icon="undo"
            label="Sign in within 30 days to restore it"
            detail="After that, your memorials, photos and tributes are erased for good."
          />
        </ListCard>
        {memorials.length > 0 && (
          <SectionTitle title="What goes offline" count={memorials.length} />
        )}
        {memorials.map((memorial) => (
          <ListCard key={memorial.id}>
            <MemorialStatusRow memorial={memorial}>
              <PlaqueWarning plaqueCount={memorial.plaqueCount} />
              {memorial.offerRecipientName !== null && (
                <Text variant="caption" color="textSecondary">
                  {`Your offer to ${memorial.offerRecipientName} stays open. If they accept within 30 days, it comes back online.`}
                </Text>
              )}
              {memorial.successorName !== null && (
                <Text variant="caption" color="textSecondary">
                  {`We’ll email your successor, ${memorial.successorName}, who can ask to take it over.`}
                </Text>
              )}
            </MemorialStatusRow>
            <ExportRow memorialId={memorial.id} />
            <TransferRow memorialId={memorial.id} />
          </ListCard>
        ))}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Continue" variant="secondary" onPress={onContinue} />
      </ScreenFooter>
    </>
  );
}
