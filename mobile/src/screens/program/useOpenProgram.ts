import type { Program } from '@afterglow/core/guide/contract';
import { programQuery } from '../../api/guide';
import { useServices } from '../../app/services';
import { navigator } from '../../navigation/navigator';

/** Opens the sheet at once with what the list already knows; the sheet then asks for news of it. */
export function useOpenProgram() {
  const { api, queries } = useServices();
  return (program: Program) => {
    queries.setQueryData(programQuery(api, program.id).queryKey, program, { updatedAt: 0 });
    navigator.navigate('Program', { programId: program.id });
  };
}
