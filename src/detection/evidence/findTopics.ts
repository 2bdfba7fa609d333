import { TOPIC_WORDS } from '../tables/topicWords';
import type { TextSpan, Topic } from '../types';

function indexTopicsByWord(): Map<string, Topic[]> {
  const topicsByWord = new Map<string, Topic[]>();
  for (const [topic, words] of Object.entries(TOPIC_WORDS)) {
    for (const word of words) {
      topicsByWord.set(word, [
        ...(topicsByWord.get(word) ?? []),
        topic as Topic,
      ]);
    }
  }
  return topicsByWord;
}

const TOPICS_BY_WORD = indexTopicsByWord();

/** The topics that any of the lower-case `words` belongs to. */
export function findTopics(words: TextSpan[]): Set<Topic> {
  const topics = new Set<Topic>();
  for (const word of words) {
    TOPICS_BY_WORD.get(word.text)?.forEach(topic => topics.add(topic));
  }
  return topics;
}
