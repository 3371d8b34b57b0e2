import type { PartyType } from '@dohani/domain';
import type { Option } from '@/components/dialogs/use-choose';
import { useDuesQuery } from '../accounts/queries';
import { useBalancesQuery } from '../ledgers/queries';
import { milkmanOption, useMilkmenQuery } from '../milkmen/queries';
import { partyOption, useParties } from '../parties/queries';

/** Everyone that a payment of this type can name, inactive ones too: they may still be owed. */
export function usePayees(partyType: PartyType): Option<string>[] {
  const milkmen = useMilkmenQuery().data ?? [];
  const parties = useParties(partyType === 'supplier' ? 'supplier' : 'customer').all;
  return partyType === 'milkman' ? milkmen.map(milkmanOption) : parties.map(partyOption);
}

export function useBalanceOf(partyType: PartyType, id: string | undefined): number | undefined {
  const balances = useBalancesQuery(undefined, { skip: partyType !== 'milkman' }).data?.items;
  const dues = useDuesQuery(undefined, { skip: partyType === 'milkman' }).data?.items;
  return (
    balances?.find((each) => each.milkmanId === id)?.balance ??
    dues?.find((each) => each.partyId === id)?.due
  );
}
