/** Gives none if the user backs out. */
export function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  // Safari sends no event from an input that is outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    function finish(): void {
      resolve([...(input.files ?? [])]);
      input.remove();
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
