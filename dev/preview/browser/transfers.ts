export function createBlob(bytes: Uint8Array, type = ''): Blob {
  return new Blob([bytes.slice()], { type });
}

export function downloadFile(fileName: string, bytes: Uint8Array): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(createBlob(bytes));
  link.download = fileName;
  link.click();
}

export function openPage(html: string): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** Opens the browser's file dialog. Resolves with no files if the user cancels. */
export async function chooseFiles(
  accept: string,
  multiple: boolean,
): Promise<{ name: string; content: Uint8Array }[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      content: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
