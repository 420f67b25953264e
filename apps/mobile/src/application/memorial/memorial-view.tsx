import { useState, type ComponentType, type ReactNode } from 'react';

import { CommentsTab } from '../../features/comments/comments-tab';
import { GalleryTab } from '../../features/gallery/gallery-tab';
import type { MemorialDetail } from '../../features/memorials/memorial';
import { isAccessRefusal } from '../../features/memorials/memorial-errors';
import { useMemorial } from '../../features/memorials/memorial-queries';
import { MemorialTopBar } from '../../features/memorials/memorial-top-bar';
import { OfflineBanner, useOfflineMessage } from '../../features/offline/offline-banner';
import { useIsOffline } from '../../features/offline/use-is-offline';
import { useRecordView } from '../../features/offline/use-record-view';
import { TimelineTab } from '../../features/timeline/timeline-tab';
import { Screen } from '../../shared/components/screen';
import { TabStrip } from '../../shared/components/tab-strip';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { MemorialFallback } from './memorial-fallback';
import { StoryTab } from './story-tab';
import { TopBarActions } from './top-bar-actions';

interface MemorialTab {
  key: string;
  label: string;
  /** Fills the screen under the compact header. Story has the hero instead. */
  Content?: ComponentType<{ memorial: MemorialDetail }>;
}

const TABS: MemorialTab[] = [
  { key: 'story', label: 'Story' },
  { key: 'timeline', label: 'Timeline', Content: TimelineTab },
  { key: 'gallery', label: 'Gallery', Content: GalleryTab },
  { key: 'comments', label: 'Tributes', Content: CommentsTab },
];

export function MemorialView({ memorialId }: { memorialId: string }): ReactNode {
  const query = useMemorial(memorialId);
  const { data: memorial, error, refetch } = query;
  const isOffline = useIsOffline(query);
  const offlineMessage = useOfflineMessage();
  useAnnouncement(memorial && isOffline ? offlineMessage : undefined);
  useRecordView(memorial?.id);
  const [selectedKey, setSelectedKey] = useState('story');
  if (!memorial || isAccessRefusal(error)) {
    return <MemorialFallback error={error} onRetry={refetch} />;
  }

  const tabStrip = (
    <>
      <TabStrip tabs={TABS} selectedKey={selectedKey} onSelect={setSelectedKey} />
      {isOffline && <OfflineBanner />}
    </>
  );
  const Content = TABS.find(({ key }) => key === selectedKey)?.Content;
  return (
    <Screen hasDarkTop>
      {Content ? (
        <>
          <MemorialTopBar memorial={memorial}>
            <TopBarActions memorial={memorial} isCompact />
          </MemorialTopBar>
          {tabStrip}
          <Content memorial={memorial} />
        </>
      ) : (
        <StoryTab memorial={memorial} tabStrip={tabStrip} />
      )}
    </Screen>
  );
}
