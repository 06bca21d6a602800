import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { signIn } from '@/test/accounts';
import { serveInbox } from '@/test/inbox';
import { renderPart } from '@/test/render';
import { server } from '@/test/server';

import { Inbox } from './Inbox';

const swipe = (seq: number, translationX: number, state: State = State.END) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${seq}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state, translationX },
    ]),
  );

test('a swipe to the left marks a message read; a short one, or one that the system cuts off, does not', async () => {
  const inbox = serveInbox();
  for (let count = 0; count < 3; count++) inbox.store();
  await signIn();
  renderPart(<Inbox />);
  await screen.findByText('Bout 1 is off.');

  await swipe(1, -30);
  await swipe(2, -120, State.CANCELLED);
  await swipe(3, -120);
  await screen.findByText('2 unread');
  expect([1, 2, 3].map((seq) => server.callsTo(`POST /notifications/${seq}/read`).length)).toEqual([0, 0, 1]);
});
