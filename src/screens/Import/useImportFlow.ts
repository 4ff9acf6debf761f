import {useState} from 'react';
import type {ApiErrorCode} from '../../api/errors';
import type {FileProblem, ImportResponse} from '../../api/schema';
import type {UploadFile} from '../../domain/files';
import type {ImportOptions} from '../../domain/imports/options';
import {useFilePicker} from '../../hooks/useFilePicker';
import {useOperation} from '../../hooks/useOperation';
import {useUpload, type Upload} from '../../hooks/useUpload';
import {previewImport} from '../../store/imports/operations';
import {showErrorToast} from '../../utils/toast';
import {getFileErrorText} from './fileErrorText';

const FILE_ERROR_CODES: ApiErrorCode[] = [
  'validation_failed',
  'payload_too_large',
];

/** `report` is the server's answer for exactly this file and these options. */
export type CheckedFile = {
  file: UploadFile;
  options: ImportOptions;
  report: ImportResponse;
};

type ImportState =
  | {step: 'pick'; errorText?: string}
  | {
      step: 'dateOrder';
      file: UploadFile;
      options: ImportOptions;
      problem: FileProblem;
    }
  | ({step: 'match' | 'preview' | 'result'} & CheckedFile);

type ImportFlow = {
  state: ImportState;
  setState: (state: ImportState) => void;
  pickFile: () => Promise<void>;
  /** Runs a dry run. A failed one leaves the previous options and report in place. */
  checkFile: (file: UploadFile, options: ImportOptions) => Promise<void>;
  upload: Upload | null;
  isBusy: boolean;
};

export const useImportFlow = (): ImportFlow => {
  const [state, setState] = useState<ImportState>({step: 'pick'});
  const showFileError = (errorText: string): void =>
    state.step === 'pick'
      ? setState({step: 'pick', errorText})
      : showErrorToast(errorText);
  const {chooseFile, isChoosing} = useFilePicker(showFileError);
  const {upload, trackUpload} = useUpload();
  const dryRun = useOperation(previewImport, FILE_ERROR_CODES);

  const checkFile: ImportFlow['checkFile'] = async (file, options) => {
    const result = await trackUpload(file.name, controls =>
      dryRun.run(file, options, controls),
    );
    if (result.ok) {
      setState({step: 'match', file, options, report: result.value});
    } else if (result.error.fileProblem?.code === 'ambiguous_date') {
      setState({
        step: 'dateOrder',
        file,
        options,
        problem: result.error.fileProblem,
      });
    } else if (FILE_ERROR_CODES.includes(result.error.code)) {
      showFileError(getFileErrorText(result.error, file.name));
    }
  };

  const pickFile = async (): Promise<void> => {
    const file = await chooseFile();
    if (file) {
      await checkFile(file, {});
    }
  };

  return {
    state,
    setState,
    pickFile,
    checkFile,
    upload,
    isBusy: isChoosing || upload !== null,
  };
};
