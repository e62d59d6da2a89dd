import * as fc from 'fast-check';

import { searchAreas } from './searchAreas';
import { listCheonjiinStates } from '../../../test/utils/keystrokes';
import { getAllAreas } from '../catalogue';

test.each([
  ['강니', '역삼동'],
  ['강낭', '역삼동'],
  ['서으', '서교동'],
  ['역시', '역삼동'],
  ['망으', '망원동'],
  ['연니', '연남동'],
  ['디', '대치동'],
  ['마포 합ㅅ', '합정동'],
])('the intermediate state %s finds %s', (query, expected) => {
  expect(searchAreas(query).map(({ neighbourhood }) => neighbourhood)).toContain(expected);
});

test('no keystroke of a district and a neighbourhood empties the results', () => {
  fc.assert(
    fc.property(fc.nat(getAllAreas().length - 1), fc.boolean(), (areaIndex, hasDistrict) => {
      const { district, neighbourhood } = getAllAreas()[areaIndex]!;
      const states = listCheonjiinStates(hasDistrict ? `${district} ${neighbourhood}`.trim() : neighbourhood);
      expect(states.filter((state) => searchAreas(state).length === 0)).toEqual([]);
    }),
  );
});
