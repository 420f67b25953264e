import { useFeedbackStore } from '../../shared/feedback/feedback';
import { confirmReuse } from './confirm-reuse';

test.each([' Ada Quill ', 'Ada  Quill', 'Ada\u00a0Quill'])(
  'asks nothing when the server has only normalised the whitespace of %j',
  (typedName) => {
    void confirmReuse('memorial', 'Ada Quill', typedName);

    expect(useFeedbackStore.getState().dialog).toBeNull();
  },
);
