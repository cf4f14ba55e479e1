import * as fc from 'fast-check';

import { spokenName } from '../spoken-names';

test.each([
  ['Mt Auburn St @ Main St', 'Mount Auburn Street at Main Street'],
  ['Washington St @ St James St', 'Washington Street at Saint James Street'],
  ["Belmont St opp St. Mary's St", "Belmont Street opposite Saint Mary's Street"],
  ['St Peters Sq', 'Saint Peters Square'],
  ['Margin St @ Margin St Ct', 'Margin Street at Margin Street Court'],
  ['State St - State St Sta', 'State Street - State Street Station'],
  ['W Broadway @ E St', 'West Broadway at E Street'],
  ['E 8th St @ N St', 'East 8th Street at N Street'],
  ['Opp 43 W Dedham St', 'Opposite 43 West Dedham Street'],
  ['Fellsway W @ S Border Rd', 'Fellsway West at South Border Road'],
  ['Terminal E - Arrivals Level', 'Terminal E - Arrivals Level'],
  ['Thomas S Burgin Pkwy', 'Thomas S Burgin Parkway'],
  ['Dr Paul White Dr opp Madison Park HS', 'Doctor Paul White Drive opposite Madison Park High School'],
  ['Spring St from Y St to Main St (FLAG)', 'Spring Street from Y Street to Main Street (flag stop)'],
  ['Ocean St via Central Sq', 'Ocean Street via Central Square'],
  ['Montvale Ave.@I93', 'Montvale Avenue at Interstate 93'],
  ['Stow Avenue', 'Stow Avenue'],
])('%s is spoken as %s', (name, spoken) => {
  expect(spokenName(name)).toBe(spoken);
});

test('any name comes out with no short form left, and stays as it is when spoken again', () => {
  const word = fc.constantFrom(
    'St',
    'Ave',
    'Dr',
    'Mt',
    'Rd',
    '@',
    'opp',
    '&',
    '-',
    'N',
    'W',
    '12',
    'Main',
    'constructor',
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const spoken = spokenName(words.join(' '));
      expect(spoken).not.toMatch(/\b(St|Ave|Dr|Mt|Rd|opp|function)\b|[@&]/);
      expect(spokenName(spoken)).toBe(spoken);
    }),
    { seed: 1 },
  );
});
