import { useQueryReply } from '@bank/client/invoiceQueries';
import { useSessionState } from '@bank/client/session';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextField } from '../src/ui';
import { renderSignedIn } from './support/render';

function ReplyField({ queryId }) {
  const { text, setText } = useQueryReply(queryId);
  return <TextField label={queryId} value={text} onChangeText={setText} />;
}

/** Remounts with every session, as the signed-in screens do. */
function ReplyFields() {
  const epoch = useSessionState((state) => state.epoch);
  return ['first', 'second'].map((queryId) => <ReplyField key={queryId + epoch} queryId={queryId} />);
}

test('a half-typed reply returns to its own query after the idle timeout', async () => {
  const client = await renderSignedIn(<ReplyFields />);
  const { profile, userStorage } = client.store.getState();
  fireEvent.changeText(screen.getByLabelText('first'), 'Our contract fixes');

  await act(() => client.endSession('expired'));
  await act(async () => client.beginSession({ profile, userStorage }));
  expect(screen.getByLabelText('first')).toHaveDisplayValue('Our contract fixes');
  expect(screen.getByLabelText('second')).toHaveDisplayValue('');
});
