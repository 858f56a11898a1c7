import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetKind} from '../../../models/spreadsheets';
import {Screen} from '../../components/shell/Screen';
import type {PickedFile} from '../../device/exchange';
import {FileChoice} from './components/FileChoice';
import {FileReview} from './components/FileReview';
import {kindOf} from './kind-of';

export function ImportScreen({
  route,
}: StaticScreenProps<{kind: SheetKind}>): ReactElement {
  const {t} = useTranslation();
  const kind = kindOf(route.params);
  const [file, setFile] = useState<PickedFile>();
  return (
    <Screen title={t(`sheets.import.titles.${kind}`)}>
      {file ? (
        <FileReview
          key={kind}
          kind={kind}
          file={file}
          onChangeFile={() => setFile(undefined)}
        />
      ) : (
        <FileChoice kind={kind} onFile={setFile} />
      )}
    </Screen>
  );
}
