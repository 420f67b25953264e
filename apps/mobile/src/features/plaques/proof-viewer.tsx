import { spacing } from '@rosemary/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { Button } from '../../shared/components/button';
import { StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen, ScreenFooter } from '../../shared/components/screen';
import { Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { goBack } from '../../shared/navigation';
import { createStyleHook } from '../../shared/theme/theme';
import { AccountGate } from '../accounts/account-gate';
import { QueryView } from '../requests/query-view';
import { getProofSize, PlaqueProof } from './plaque-proof';

const MAX_SCALE = 3;
// At this scale and position, the left column of a plaque fills the screen.
const INSCRIPTION_SCALE = 1.9;
const INSCRIPTION_CENTER_RATIO = 0.33;

interface ProofViewerProps {
  /** The cart or the order that holds the item. */
  query: UseQueryResult<{ items: { id: string; proofSvg: string | null }[] }>;
  itemId: string;
}

export function ProofViewer({ query, itemId }: ProofViewerProps): ReactNode {
  return (
    <Screen>
      <StackHeader title="Proof" leadingIcon="close" />
      <AccountGate allowsUnverified>
        {() => (
          <QueryView
            query={query}
            skeleton={<Skeleton width="100%" aspectRatio={1.5} marginTop="50%" />}
          >
            {({ items }) => {
              const proofSvg = items.find(({ id }) => id === itemId)?.proofSvg;
              if (proofSvg) return <ZoomableProof proofSvg={proofSvg} />;
              return (
                <MessageState title="This proof is no longer available">
                  <Button label="Go back" variant="secondary" onPress={goBack} />
                </MessageState>
              );
            }}
          </QueryView>
        )}
      </AccountGate>
    </Screen>
  );
}

function ZoomableProof({ proofSvg }: { proofSvg: string }): ReactNode {
  const styles = useStyles();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const { widthMm, heightMm } = getProofSize(proofSvg);
  const width = useWindowDimensions().width - 2 * spacing.md;
  const height = (width * heightMm) / widthMm;

  function toggleZoom(): void {
    const position = { x: width * INSCRIPTION_CENTER_RATIO, y: height / 2 };
    zoomRef.current?.zoom(isZoomed ? 1 : INSCRIPTION_SCALE, position);
    setIsZoomed(!isZoomed);
  }

  return (
    <>
      <View style={styles.viewport}>
        <ResumableZoom
          ref={zoomRef}
          maxScale={MAX_SCALE}
          onGestureEnd={() => setIsZoomed((zoomRef.current?.getState().scale ?? 1) > 1)}
        >
          <View style={[styles.bounds, { width, height }]}>
            {/* A phone rasterizes an SVG at its layout size, so a larger one stays sharp. */}
            <View style={{ width: 2 * width, transform: [{ scale: 0.5 }] }}>
              <PlaqueProof proofSvg={proofSvg} />
            </View>
          </View>
        </ResumableZoom>
      </View>
      <ScreenFooter>
        <Text variant="numeric" color="textSecondary" isCentered>
          {widthMm} × {heightMm} mm · engraved as shown
        </Text>
        <Button
          label={isZoomed ? 'Show the whole plaque' : 'Look closer'}
          icon={isZoomed ? 'zoomOut' : 'zoomIn'}
          variant="secondary"
          onPress={toggleZoom}
        />
      </ScreenFooter>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  bounds: { alignItems: 'center', justifyContent: 'center' },
}));
