import type { Decoder } from '@afterglow/core/decoders/contract';
import Tv from 'lucide-react-native/icons/tv';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { decodersQuery } from '../../api/recordings';
import { useServices } from '../../app/services';
import { ListGroup, ListRow } from '../../components/ListGroup';
import { showNotice } from '../../components/notices';
import { Sheet } from '../../components/Sheet';
import { requireHousehold } from '../../session/requireSignIn';
import { describeLink } from '../recordings/wording';

interface Question {
  decoders: Decoder[];
  answer(chosen?: Decoder): void;
}

/** `choose` signs in and asks which decoder, each only if needed. It gives none if the viewer backs out. */
export function useDecoderChoice() {
  const { t } = useTranslation('reminders');
  const { api, queries } = useServices();
  const [question, setQuestion] = useState<Question>();

  async function choose() {
    if (!(await requireHousehold())) return undefined;
    const decoders = (await queries.fetchQuery(decodersQuery(api))).filter(
      ({ revoked }) => !revoked,
    );
    if (decoders.length === 0) showNotice('error', t('noDecoder'));
    if (decoders.length <= 1) return decoders[0];
    const chosen = await new Promise<Decoder | undefined>((answer) =>
      setQuestion({ decoders, answer }),
    );
    setQuestion(undefined);
    return chosen;
  }

  const sheet = question && (
    <Sheet title={t('chooseDecoder')} onClose={() => question.answer()}>
      <ListGroup>
        {question.decoders.map((decoder) => (
          <ListRow
            key={decoder.id}
            icon={Tv}
            label={decoder.name}
            detail={describeLink(decoder)}
            onPress={() => question.answer(decoder)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
  return { choose, sheet };
}
