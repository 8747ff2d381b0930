import { ANYONE, ANYTHING, AUXILIARY, DETERMINER, PREPOSITION, QUESTION_WORD, SEARCH_VERB, SHOW_VERB } from './grammar';
import { buildAlternation } from '../text/pattern';

/** The wording of a request, as opposed to its subject. A stop word is never a search term or part of a name. */
export const STOP_WORD = buildAlternation(
  SEARCH_VERB,
  SHOW_VERB,
  '(take|have) a look|(point|take|link) me|link to|i am after|get (hold of|my hands on)|on file|right now|so far',
  DETERMINER,
  PREPOSITION,
  AUXILIARY,
  QUESTION_WORD,
  ANYTHING,
  ANYONE,
  'i|me|we|us|you|your|he|him|she|it|they|them|there|here|ones?|mine',
  'and|or|but|if|whether|not|no|so|as|up|out|off|back|again|else|also|only|just|still|yet|already|ever|now|too',
  'be|been|being|get|got|gotten|go|going|need|needs|want|like|know|let|look|looks|looking|seen|seem|trying|able|pull',
  'send|sent|received?|came|come|arrived|saved?|stored?|put|keep|kept|filed|shared|uploaded|wrote|lost|emailed',
  'called|named|titled|mentions?|mentioning|mentioned|related|concerning|re|says?|said|saying|wonder|wondering',
  'new|newest|latest|last|recent|recently|most|current|currently|many|much|somewhere|anywhere|chance|idea|happen',
  'please|thanks|help|quick|really|urgently',
);
