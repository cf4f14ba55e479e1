import en from '@/locales/en.json';

import { elements, isControl, isElement, visibleChildren } from './screen-reader';

/** "5 m" is read as metres or minutes at the screen reader's whim. */
const BARE_UNIT = /\d\s*(m|min|mins|ft|km|mi)\b/;
const RAW_KEY = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-zA-Z]|\\{\\{|undefined|NaN|\\[object`);

const holdsControl = (node) => visibleChildren(node).some((child) => isControl(child) || holdsControl(child));
const holdsElement = (node) => visibleChildren(node).some((child) => isElement(child) || holdsElement(child));

export const speechFaults = (text) => [
  ...(BARE_UNIT.test(text) ? [`a bare unit in "${text}"`] : []),
  ...(RAW_KEY.test(text) ? [`no words in "${text}"`] : []),
];

/** What a screen-reader user would trip over on the screen now showing. */
export function screenFaults() {
  const all = elements();
  const controls = all.filter(({ node }) => isControl(node));
  const faultsOf = (list, isFaulty, fault) => list.filter(isFaulty).map(({ name }) => `${fault}: "${name}"`);
  return [
    ...(all[0]?.role === 'header' ? [] : ['no heading first']),
    ...faultsOf(all, ({ name }) => !name.trim(), 'no name'),
    ...faultsOf(controls, ({ role }) => !role, 'no role'),
    ...faultsOf(controls, (one) => controls.find(({ name }) => name === one.name) !== one, 'a shared name'),
    ...faultsOf(all, ({ node }) => (node.type === 'Text' ? holdsControl : holdsElement)(node), 'nested'),
    ...all.flatMap(({ spoken, node }) =>
      speechFaults(`${spoken} ${node.props.accessibilityHint ?? ''}`.trim()),
    ),
  ];
}
