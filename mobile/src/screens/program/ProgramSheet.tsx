import { useProgram } from '../../api/guide';
import { SheetFrame } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';

export function ProgramSheet({ route, navigation }: ScreenProps<'Program'>) {
  const { data: program } = useProgram(route.params.programId);
  return (
    <SheetFrame title={program?.title ?? ''} onClose={navigation.goBack}>
      <Text>{program?.synopsis}</Text>
    </SheetFrame>
  );
}
