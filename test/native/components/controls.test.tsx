import { act, fireEvent, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { useForm } from 'react-hook-form';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { Button, Card, Field, PagedList, RowGroup, SwipeRow, Text } from '@/components';
import * as swipe from '@/components/swipe';
import { ForgeError } from '@/domain/failure';
import { draw } from './draw';

jest.useFakeTimers();

const button = (name: string) => screen.getByRole('button', { name });

test('a blocked button says why, and neither it nor a busy one fires', () => {
  const onPress = jest.fn();
  draw(
    <>
      <Button label="Create" blockedBy="Token needs write scope" onPress={onPress} />
      <Button label="Save" busy onPress={onPress} />
    </>,
  );
  fireEvent.press(button('Create'));
  fireEvent.press(button('Save'));
  expect(button('Create')).toBeDisabled();
  expect(screen.getByText('Token needs write scope')).toBeTruthy();
  expect(onPress).not.toHaveBeenCalled();
});

test('a toggle row is one switch', () => {
  const onChange = jest.fn();
  draw(<RowGroup rows={[false, { kind: 'toggle', label: 'Releases', on: true, onChange }]} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Releases', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a secret field shows its error, takes text as typed, and can be revealed', async () => {
  function Form() {
    const { control, handleSubmit } = useForm({ defaultValues: { token: '' } });
    return (
      <>
        <Field control={control} name="token" label="Access token" secret rules={{ required: 'Paste it' }} />
        <Button label="Save" onPress={handleSubmit(() => {})} />
      </>
    );
  }
  draw(<Form />);
  fireEvent.press(button('Save'));
  expect(await screen.findByText('Paste it')).toBeTruthy();
  const input = () => screen.getByLabelText('Access token').props;
  expect(input()).toMatchObject({ secureTextEntry: true, autoCorrect: false });
  fireEvent.press(button('Show what is typed'));
  expect(input()).toMatchObject({ secureTextEntry: false, autoCorrect: false });
});

test.each([
  [{ loading: true }, ['Loading']],
  [{}, ['Nothing matches']],
  [{ error: new ForgeError('forbidden') }, ['Permission denied']],
  [{ error: new ForgeError('forbidden'), rows: ['Saved row'] }, ['Permission denied', 'Saved row']],
])('a list of %j shows %j', (state, expected) => {
  const list = { rows: [] as string[], loading: false, error: null, refresh: async () => {}, ...state };
  draw(
    <PagedList
      list={list}
      keyOf={String}
      renderRow={(row) => <Text>{row}</Text>}
      empty={{ title: 'Nothing matches' }}
    />,
  );
  act(() => void jest.advanceTimersByTime(100));
  const all = ['Loading', 'Nothing matches', 'Permission denied', 'Saved row'];
  expect(all.filter((text) => screen.queryByText(text) ?? screen.queryByLabelText(text))).toEqual(expected);
});

describe('a swipeable row', () => {
  const created = jest.spyOn(swipe, 'createSwipe');
  const onClose = jest.fn();
  beforeEach(() => onClose.mockClear());

  const row = (id: number, blockedBy?: string) => (
    <SwipeRow
      id={id}
      right={{
        label: `Close #${id}`,
        caption: 'Close',
        icon: Check,
        hue: 'closed',
        blockedBy,
        onPress: () => onClose(id),
      }}
    >
      <Card label="Row" onPress={() => {}}>
        <Text>Title</Text>
      </Card>
    </SwipeRow>
  );
  const drag = (translationX: number) =>
    act(() =>
      fireGestureHandler(created.mock.results.at(-1)!.value.gesture, [
        { state: State.ACTIVE, translationX: 0 },
        { translationX },
        { state: State.END, translationX },
      ]),
    );

  test('acts on a long swipe, and only towards a side that has an action', () => {
    draw(row(1));
    drag(200);
    expect(onClose).not.toHaveBeenCalled();
    drag(-200);
    expect(onClose.mock.calls).toEqual([[1]]);
  });

  test('uncovers its button on a short swipe, and covers it when recycled', () => {
    draw(row(1));
    drag(-80);
    expect(button('Close #1')).toBeTruthy();
    screen.rerender(row(2));
    expect(screen.queryByRole('button', { name: /Close/ })).toBeNull();
    drag(-200);
    expect(onClose.mock.calls).toEqual([[2]]);
  });

  test('says why a blocked action did nothing', () => {
    draw(row(1, 'Token needs write scope'));
    drag(-200);
    expect(screen.getByText('Token needs write scope')).toBeTruthy();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('offers its action to a screen reader', () => {
    draw(row(1));
    const [{ name, label }] = button('Row').props.accessibilityActions;
    fireEvent(button('Row'), 'accessibilityAction', { nativeEvent: { actionName: name } });
    expect([label, onClose.mock.calls]).toEqual(['Close #1', [[1]]]);
  });
});
