import { TOPIC_WORDS } from '../tables/vocabulary';
import type { Screen } from '../types';

export function hasTopic(
  screen: Screen,
  topic: keyof typeof TOPIC_WORDS,
): boolean {
  return TOPIC_WORDS[topic].some(word => screen.words.has(word));
}
