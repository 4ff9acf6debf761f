import DateOrderStep from './DateOrderStep';
import MatchStep from './MatchStep';
import PickStep from './PickStep';
import PreviewStep from './PreviewStep';
import ResultStep from './ResultStep';
import {useImportFlow} from './useImportFlow';

const ImportScreen = () => {
  const {state, setState, pickFile, checkFile, upload, isBusy} =
    useImportFlow();
  switch (state.step) {
    case 'pick':
      return (
        <PickStep
          errorText={state.errorText}
          upload={upload}
          isBusy={isBusy}
          onPickFile={pickFile}
        />
      );
    case 'dateOrder':
      return (
        <DateOrderStep
          key={state.file.name}
          problem={state.problem}
          fileName={state.file.name}
          isBusy={isBusy}
          onPickFile={pickFile}
          onAnswer={dateOrder =>
            checkFile(state.file, {...state.options, dateOrder})
          }
        />
      );
    case 'match':
      return (
        <MatchStep
          fileName={state.file.name}
          options={state.options}
          report={state.report}
          isBusy={isBusy}
          onPickFile={pickFile}
          onChange={options => checkFile(state.file, options)}
          onContinue={() => setState({...state, step: 'preview'})}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          checkedFile={state}
          onBack={() => setState({...state, step: 'match'})}
          onImported={report => setState({...state, step: 'result', report})}
        />
      );
    case 'result':
      return (
        <ResultStep
          report={state.report}
          onRestart={() => setState({step: 'pick'})}
        />
      );
  }
};

export default ImportScreen;
