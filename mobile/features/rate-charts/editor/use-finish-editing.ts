import { hasWideSteps, type ChartWrite } from '@dohani/domain';
import { useGo } from '@/components/navigation/use-go';
import { useLeaveGuard } from '@/components/navigation/use-leave-guard';
import { useSaveWithDetails } from '../ChartDetails';
import { useSaveChartMutation } from '../queries';

export interface EditorProps {
  chart: ChartWrite;
  isNew: boolean;
}

/** Guards unsaved work, and gives the function that saves it and returns to the list. */
export function useFinishEditing({ chart, isNew }: EditorProps, isChanged: boolean) {
  const go = useGo();
  const allowLeaving = useLeaveGuard(isNew || isChanged);
  const saveWithDetails = useSaveWithDetails();
  const [saveChart] = useSaveChartMutation();

  return async (changes: Partial<ChartWrite>) => {
    const edited = { ...chart, ...changes };
    const needsDetails = isNew || (hasWideSteps(edited) && !hasWideSteps(chart));
    const saved = await (needsDetails
      ? saveWithDetails(edited, isNew ? 'suggested' : 'asItIs')
      : saveChart(edited).unwrap());
    if (!saved) return;
    allowLeaving();
    go.popTo('Charts');
  };
}
