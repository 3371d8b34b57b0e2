import { addDays, dayInIndia, totalOfLines } from '@dohani/domain';
import { selectRecords, TABLE_OF_KIND } from '@/services/database/records';
import { aMilkman, anEntry } from '@/test/builders';

const DAY = 86_400_000;

/** Each save gets a number of its own in this field, so that any version can be recognised. */
export const markOf = (record) => record.qtyL ?? record.lines?.[0].qty ?? Number(record.name);

/** All that can happen in a village, each with its weight. `saves` and `finalBills` are filled in. */
export function eventsIn({ clock, network, phones, ask, product }, chance, { saves, finalBills }) {
  const today = dayInIndia(clock.now());
  const aDay = () => addDays(today, -chance.between(0, 3));
  const take = (list) => list.splice(list.indexOf(chance.pick(list)), 1)[0];
  const held = (phone, kind) =>
    selectRecords(phone.session.sync.link.database.read, TABLE_OF_KIND[kind], 'ORDER BY id');

  async function save(phone, kind, fields) {
    const mark = saves.length + 1;
    const lines = [{ productId: product.id, qty: mark, price: 100 }];
    const marked = {
      milkman: { name: String(mark) },
      collection: { qtyL: mark },
      sale: { lines, total: totalOfLines(lines) },
    };
    const record = { ...fields, ...marked[kind] };
    await phone.session.sync.save(kind, record);
    saves.push({ phone, id: record.id, mark, deletedAt: record.deletedAt });
  }

  const newId = () => `00000000-0000-4000-8000-${String(saves.length).padStart(12, '0')}`;

  const onPhone = (act) => async () => {
    const phone = chance.pick(phones);
    // A refresh that was repeated late looks like theft, and signs the phone out.
    await (phone.session.sync ? act(phone) : phone.signIn());
  };
  const kindFor = (phone) => (phone.role === 'owner' && chance.odds(0.3) ? 'sale' : 'collection');
  const edit = (changes) =>
    onPhone(async (phone) => {
      const kind = kindFor(phone);
      const editable = (await held(phone, kind)).filter(
        (record) => !record.deletedAt && !record.finalBillNumber,
      );
      if (editable.length > 0)
        await save(phone, kind, { ...chance.pick(editable.slice(-4)), ...changes() });
    });
  const onRequest = (act) => () => network.requests.length > 0 && act(take(network.requests));
  const onAnswer = (act) => () => network.answers.length > 0 && act(take(network.answers));

  async function addRecord(phone) {
    const milkmen = await held(phone, 'milkman');
    if (milkmen.length === 0 || chance.odds(0.15))
      return save(phone, 'milkman', aMilkman({ id: newId(), code: null }));
    if (kindFor(phone) === 'sale')
      return save(phone, 'sale', {
        id: newId(),
        partyId: null,
        date: aDay(),
        mode: 'cash',
        deletedAt: null,
      });
    return save(phone, 'collection', anEntry(chance.pick(milkmen), { id: newId(), date: aDay() }));
  }

  async function bill() {
    const day = aDay();
    const { items } = await ask('POST', '/bills', { from: day, to: day });
    for (const { id, net } of items.filter(() => chance.odds(0.6))) {
      await ask('POST', `/bills/${id}/finalize`, { net });
      finalBills.push(await ask('GET', `/bills/${id}`));
    }
  }

  async function repeat(request) {
    network.requests.push({ ...request, resolve() {}, drop() {} });
    await network.carry(request);
  }

  return [
    [10, onPhone(addRecord)],
    [10, edit(() => ({ date: aDay() }))],
    [2, edit(() => ({ deletedAt: clock.now().toISOString() }))],
    [12, onPhone((phone) => void phone.session.sync.run())],
    [2, onPhone((phone) => phone.start())],
    [2, onPhone((phone) => (phone.device.clockError = chance.between(-4, 4) * DAY))],
    [22, onRequest(network.carry)],
    [3, onRequest(repeat)],
    [2, onRequest((request) => request.drop())],
    [2, onRequest((request) => network.refuse(request, chance.pick([429, 500, 503])))],
    [25, onAnswer((answer) => answer.arrive())],
    [3, onAnswer((answer) => answer.drop())],
    // Long enough for every access token to expire.
    [1, () => (clock.time += 16 * 60_000)],
    [1, bill],
  ].flatMap(([weight, event]) => Array(weight).fill(event));
}
