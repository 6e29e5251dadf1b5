import {act, renderHook, screen, userEvent} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {object} from 'yup';
import {useForm} from '../src/components/forms/useForm';
import {useSave} from '../src/components/forms/useSave';
import {buildGame, IDS} from './support/fixtures';
import {respondAfter} from './support/inMemoryServer';
import {advanceTime, renderApp} from './support/renderApp';

const UNAVAILABLE_ERROR = {kind: 'unavailable', status: null, message: 'No answer.'};

const showToastSpy = jest.spyOn(Toast, 'show');
const getRetryHandler = () => showToastSpy.mock.lastCall[0].props.onRetry;
const createPendingOperation = () => jest.fn(() => new Promise(() => undefined));
const renderSave = operation => renderHook(useSave, {initialProps: operation});
const pressButton = async name => userEvent.press(await screen.findByRole('button', {name}));

test('a double tap saves once', async () => {
  const operation = createPendingOperation();
  const [save] = renderSave(operation).result.current;
  await act(async () => ['posted', 'posted'].forEach(name => save(name)));

  expect(operation).toHaveBeenCalledTimes(1);
});

test('a save with other arguments runs beside the pending one', async () => {
  const operation = createPendingOperation();
  const [save] = renderSave(operation).result.current;
  await act(async () => ['posted', 'moved'].forEach(name => save(name)));

  expect(operation.mock.calls).toEqual([['posted'], ['moved']]);
});

test('a double tap submits a form once', async () => {
  const onSubmit = createPendingOperation();
  const {result} = renderHook(() => useForm({schema: object(), initialValues: {}, onSubmit}));
  await act(async () => {
    result.current.submitForm();
    result.current.submitForm();
  });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('Retry runs the operation of the latest render', async () => {
  const {result, rerender} = renderSave(() => Promise.reject(UNAVAILABLE_ERROR));
  await act(() => result.current[0]('posted'));
  const latestOperation = jest.fn();
  rerender(latestOperation);
  await act(getRetryHandler());

  expect(latestOperation).toHaveBeenCalledWith('posted');
});

test('a failure after its screen has closed offers no Retry', async () => {
  const {result, unmount} = renderSave(() => Promise.reject(UNAVAILABLE_ERROR));
  unmount();
  await result.current[0]();

  expect(getRetryHandler()).toBeUndefined();
});

test('a save that finishes after its form was closed does not close the screen below', async () => {
  await renderApp(`/games/${IDS.game}`, {
    'POST /games/:id/score': respondAfter(3000, () => buildGame({status: 'final'})),
  });
  await pressButton('Enter score');
  await pressButton('Increase Ants');
  await pressButton('Decrease Bees');
  await pressButton('Save final score');
  await pressButton('Close');
  await advanceTime(4000);

  expect(screen.getByText('See the standings')).toBeOnTheScreen();
});
