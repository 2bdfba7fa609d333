import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { getButton, getList, getOption, getRowBody } from './queries';
import { advanceTimers, settleApp } from './timers';

const user = userEvent.setup({ advanceTimers });

/** The height that FlashList's Jest set-up reports for every cell. */
const LIST_CELL_HEIGHT = 100;
const CELLS_PER_SCROLL_STEP = 8;
const SCROLL_STEP_DURATION_MS = 500;

export async function pressElement(element): Promise<void> {
  await user.press(element);
  await settleApp();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(getButton(name));
}

export function pressRow(text: string | RegExp): Promise<void> {
  return pressElement(getRowBody(text));
}

export function selectOption(label: string): Promise<void> {
  return pressElement(getOption(label));
}

export function openTab(name: 'Lifted' | 'Captures'): Promise<void> {
  // On iOS a tab has the role `button`, and its name includes its position.
  return pressElement(
    screen.getByRole(/^(tab|button)$/, { name: new RegExp(name) }),
  );
}

/** Deletes a row or a card as a screen reader does. */
export async function deleteRow(text: string | RegExp): Promise<void> {
  await user.accessibilityAction(getRowBody(text), 'delete');
  await settleApp();
}

export async function enterSearch(text: string): Promise<void> {
  await user.paste(screen.getByRole('searchbox'), text);
  await settleApp();
}

export async function pullToRefresh(): Promise<void> {
  await user.pullToRefresh(getList());
  await settleApp();
}

/** Scrolls from the top at a person's speed: FlashList mounts rows ahead in proportion to it. */
export async function scrollToCell(cellIndex: number): Promise<void> {
  for (let index = 0; index <= cellIndex; index += CELLS_PER_SCROLL_STEP) {
    await fireEvent.scroll(getList(), {
      nativeEvent: { contentOffset: { x: 0, y: index * LIST_CELL_HEIGHT } },
    });
    await advanceTimers(SCROLL_STEP_DURATION_MS);
  }
}
