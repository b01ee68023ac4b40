import { act, fireEvent, screen } from '@testing-library/react-native';
import { ask, Picker, showNote, showUndoNote } from '@/components';
import { ForgeError } from '@/domain/failure';
import { endAccount } from '@/stores/accountEnd';
import { draw } from './draw';

jest.useFakeTimers();

const pass = (ms: number) => act(() => void jest.advanceTimersByTime(ms));
const press = (name: string, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

describe('notes', () => {
  test('a newer Undo replaces the older and gets its full time, and a plain note displaces neither', () => {
    const [older, newer] = [jest.fn(), jest.fn()];
    draw();
    act(() => showUndoNote('Closed #1', older));
    pass(6000);
    act(() => showUndoNote('Closed #2', newer));
    act(() => showNote('Using remote address'));
    pass(6000);
    expect(screen.queryByText(/Closed #1|Using remote/)).toBeNull();
    press('Undo');
    press('Undo');
    expect([older.mock.calls.length, newer.mock.calls.length]).toEqual([0, 1]);
  });

  test('an action can put up the next note', () => {
    draw();
    act(() => showUndoNote('Closed #1', () => showUndoNote('Reopened #1', () => {})));
    press('Undo');
    pass(100);
    pass(100);
    expect(screen.getByText('Reopened #1')).toBeTruthy();
  });

  test('signing out takes Undo away', async () => {
    draw();
    act(() => showUndoNote('Closed #1', () => {}));
    await act(endAccount);
    pass(100);
    pass(100);
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

test('questions wait their turn, and resolve to the choice or to null', async () => {
  draw();
  const choices = [{ value: 'reload', label: 'Reload' }];
  let answers;
  act(() => {
    answers = Promise.all([ask({ title: 'First', choices }), ask({ title: 'Second', choices })]);
  });
  expect(screen.queryByText('Second')).toBeNull();
  press('Reload');
  press('Cancel');
  expect(await answers).toEqual(['reload', null]);
  expect(screen.queryByText('Second')).toBeNull();
});

describe('the picker', () => {
  const many = Array.from({ length: 500 }, (_, value) => ({ value, label: `Label ${value}` }));
  function open(props = {}) {
    const handlers = { onPick: jest.fn(), onClose: jest.fn() };
    draw(<Picker open title="Labels" options={many} chosen={[1]} {...handlers} {...props} />);
    pass(200);
    return handlers;
  }

  test('mounts nothing while closed', () => {
    open({ open: false });
    expect(screen.queryByText('Labels', { includeHiddenElements: true })).toBeNull();
  });

  test('mounts few of many options, finds the rest, and closes on one tap', () => {
    const { onPick, onClose } = open();
    expect(screen.getAllByRole('radio').length).toBeLessThan(40);
    fireEvent.changeText(screen.getByLabelText('Filter choices'), ' label 499 ');
    pass(200);
    press('Label 499', 'radio');
    expect(onPick).toHaveBeenCalledWith(499);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('stays open for several choices', () => {
    const { onPick, onClose } = open({ multiple: true });
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Label 1');
    press('Label 2', 'checkbox');
    expect(onPick).toHaveBeenCalledWith(2);
    expect(onClose).not.toHaveBeenCalled();
  });

  test('tells a failure from an empty list', () => {
    open({ options: [], error: new ForgeError('forbidden') });
    expect(screen.getByText('Permission denied')).toBeTruthy();
    expect(screen.queryByText('Nothing to choose from')).toBeNull();
  });
});
