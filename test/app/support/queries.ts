import {
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getOption(label: string) {
  // The computed name starts with the glyph of the option's icon, if it has one.
  return screen.getByRole('radio', { name: new RegExp(`${label}$`) });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name: Name) {
  return screen.queryByRole('heading', { name });
}

/** The text of `element` and its descendants, without decorative icons. */
export function getText(element): string {
  if (typeof element === 'string') {
    return element;
  }
  return element.props['aria-hidden']
    ? ''
    : element.children.map(getText).join('');
}

function getFirstText(container): string {
  const [firstText] = container.queryAll(
    element =>
      element.type === 'Text' &&
      element.parent.type !== 'Text' &&
      !isHiddenFromAccessibility(element),
  );
  return firstText ? getText(firstText) : '';
}

/** The messages of the visible toasts, newest first. */
export function listToasts(): string[] {
  return screen.queryAllByTestId('toast').map(getFirstText);
}

/** The list positions its cells itself, so their order in the tree is arbitrary. */
function getListOffset(element): number {
  if (element === null) {
    return 0;
  }
  const { index, style } = element.props;
  return index === undefined ? getListOffset(element.parent) : style.top;
}

function sortFromTop(elements) {
  return elements.sort(
    (left, right) => getListOffset(left) - getListOffset(right),
  );
}

function listFirstTexts(testId: string): string[] {
  return sortFromTop(screen.queryAllByTestId(testId)).map(getFirstText);
}

/** The values of the mounted Lifted rows, from the top. */
export function listRowValues(): string[] {
  return listFirstTexts('lifted-row');
}

/** The preview text or status message of the mounted capture cards, from the top. */
export function listCardTexts(): string[] {
  return listFirstTexts('capture-card');
}

export function listFamilyNames(): string[] {
  return listFirstTexts('family-row');
}

/** The screen's title, then its section titles from the top. */
export function listHeadings(): string[] {
  return sortFromTop(screen.getAllByRole('heading')).map(getText);
}

/** The part of a Lifted row or a capture card that copies `text` when pressed. */
export function getRowBody(text: Name) {
  const [body] = screen
    .getAllByHintText(/^Copies/)
    .filter(element => within(element).queryByText(text));
  if (!body) {
    throw new Error(`No row or card shows ${text}.`);
  }
  return body;
}

/** The vertical scroll view of the visible list. */
export function getList() {
  const [list] = screen.container.queryAll(
    element =>
      element.type === 'RCTScrollView' &&
      !element.props.horizontal &&
      !isHiddenFromAccessibility(element),
  );
  return list;
}
