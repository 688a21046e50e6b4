import { t } from 'i18next';

/** A guide may leave a program's title out. This names each such one in an answer, in place. */
export function nameUntitled<Answer>(answer: Answer): Answer {
  if (typeof answer !== 'object' || answer === null) return answer;
  if ('title' in answer && answer.title === '') answer.title = t('guide:untitled');
  Object.values(answer).forEach(nameUntitled);
  return answer;
}
