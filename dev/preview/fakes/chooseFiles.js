/** Opens the browser's file chooser. Resolves with no files if the user cancels. */
export function chooseFiles({accept = '', multiple = false} = {}) {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept, multiple});
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
