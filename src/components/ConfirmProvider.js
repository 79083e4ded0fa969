import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmContext} from '../hooks/useConfirm';
import {ConfirmDialog} from './ConfirmDialog';
import {ModalBackground} from './ModalBackground';

export function ConfirmProvider({children}) {
  const [requests, setRequests] = useState([]);
  const [request] = requests;

  const confirm = useCallback(options => {
    Keyboard.dismiss();
    return new Promise(resolve =>
      setRequests(previous => [...previous, {options, resolve}]),
    );
  }, []);

  function handleAnswer(isConfirmed) {
    setRequests(previous => previous.filter(other => other !== request));
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <ModalBackground isCovered={request !== undefined}>
        {children}
      </ModalBackground>
      {request && (
        <ConfirmDialog {...request.options} onAnswer={handleAnswer} />
      )}
    </ConfirmContext>
  );
}
