import type { SearchTab } from '@keva/core';
import { useNavigation } from '@react-navigation/native';
import IconTag from '@tabler/icons-react-native/IconTag';
import type { ComponentType, ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { CardRow } from '@/components/ui/CardRow';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { countOf } from '@/lib/format';
import { ResultList } from './ResultList';
import { TranscriptHitCard } from './TranscriptHitCard';

const RESULTS: Record<SearchTab, ComponentType<{ text: string }>> = {
  rabbis: RabbiResults,
  topics: TopicResults,
  transcripts: TranscriptResults,
};

export function SearchResults({ tab, text }: { tab: SearchTab; text: string }): ReactNode {
  const Results = RESULTS[tab];
  return <Results text={text} />;
}

function RabbiResults({ text }: { text: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ResultList
      tab="rabbis"
      text={text}
      renderResult={(rabbi, index, all) => (
        <CardRow index={index} count={all.length}>
          <Row
            opens
            picture={<Avatar uri={rabbi.photoUrl} size={48} />}
            title={rabbi.name}
            detail={countOf(rabbi.clipCount, 'clip')}
            onPress={() => navigation.navigate('Rabbi', { rabbi })}
          />
        </CardRow>
      )}
    />
  );
}

function TopicResults({ text }: { text: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ResultList
      tab="topics"
      text={text}
      renderResult={(topic, index, all) => (
        <CardRow index={index} count={all.length}>
          <Row
            opens
            picture={<IconTile icon={IconTag} />}
            title={topic.name}
            detail={countOf(topic.clipCount, 'clip')}
            onPress={() => navigation.navigate('Topic', { topic: topic.name })}
          />
        </CardRow>
      )}
    />
  );
}

function TranscriptResults({ text }: { text: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ResultList
      tab="transcripts"
      text={text}
      renderResult={(hit, index, hits) => (
        <TranscriptHitCard
          hit={hit}
          onPress={() => navigation.navigate('SearchHits', { text, hits, index })}
        />
      )}
    />
  );
}
