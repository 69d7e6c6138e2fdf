import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { DocumentLoader } from '../viewer/DocumentLoader';
import { SignEditor } from './SignEditor';

export function SignScreen(props: ScreenProps<'Sign'>): ReactElement {
  return (
    <DocumentLoader documentId={props.route.params.documentId} title="Sign">
      {(source) => <SignEditor source={source} {...props} />}
    </DocumentLoader>
  );
}
