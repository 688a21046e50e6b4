import { t } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import Circle from 'lucide-react-native/icons/circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Tv from 'lucide-react-native/icons/tv';
import { useCallback, type ReactNode } from 'react';
import { useRecordingsByProgram } from '../../api/recordings';
import { useRemindersByProgram } from '../../api/reminders';
import { Row } from '../../components/layout';
import { colors } from '../../theme';

const LOOKS = {
  recording: { Glyph: Circle, color: colors.live, fill: colors.live },
  notRecording: { Glyph: TriangleAlert, color: colors.warning, fill: 'none' },
  alert: { Glyph: Bell, color: colors.ember, fill: colors.ember },
  autoSwitch: { Glyph: Tv, color: colors.info, fill: 'none' },
};

/** Something that the household has set on a program. */
export type Mark = keyof typeof LOOKS;

export type MarksOf = (programId: string) => Mark[];

const UNMARKED: Mark[] = [];

export function useMarks(): MarksOf {
  const recordings = useRecordingsByProgram();
  const reminders = useRemindersByProgram();
  return useCallback(
    (programId) => {
      const marks: Mark[] = [];
      const recording = recordings.get(programId);
      if (recording) marks.push(recording.state === 'failed' ? 'notRecording' : 'recording');
      const { alert, autoSwitch } = reminders.get(programId) ?? {};
      if (alert) marks.push('alert');
      if (autoSwitch) marks.push('autoSwitch');
      return marks.length > 0 ? marks : UNMARKED;
    },
    [recordings, reminders],
  );
}

export const describeMarks = (marks: Mark[]) => marks.map((mark) => t(`guide:marks.${mark}`));

/** Puts the marks' icons in front of a line of text. */
export function MarkIcons({ marks, children }: { marks: Mark[]; children: ReactNode }) {
  if (marks.length === 0) return children;
  return (
    <Row gap={4}>
      <Row role="img" aria-label={describeMarks(marks).join(', ')} gap={3}>
        {marks.map((mark) => {
          const { Glyph, ...look } = LOOKS[mark];
          return <Glyph key={mark} size={11} strokeWidth={2.75} {...look} />;
        })}
      </Row>
      {children}
    </Row>
  );
}
