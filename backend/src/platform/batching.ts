import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Answers one batch of questions at a time, in their order. Those that are asked meanwhile, or in
 * the pause after it, share the next. On a quiet node nobody waits.
 */
export function createBatcher<Question, Answer>(
  answerAll: (questions: Question[]) => Promise<Answer[]>,
  pauseMs = 0,
) {
  let nextTurn: Promise<unknown> = Promise.resolve();
  let gathering: { questions: Question[]; answers: Promise<Answer[]> } | undefined;

  function gather() {
    const questions: Question[] = [];
    const answers = nextTurn.then(() => {
      gathering = undefined;
      return answerAll(questions);
    });
    nextTurn = Promise.allSettled([answers]).then(() => sleep(pauseMs));
    return { questions, answers };
  }

  return {
    waiting: (): readonly Question[] => gathering?.questions ?? [],
    async ask(question: Question) {
      const { questions, answers } = (gathering ??= gather());
      const position = questions.push(question) - 1;
      return (await answers)[position];
    },
  };
}
