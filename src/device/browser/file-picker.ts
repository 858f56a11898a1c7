import type {FileKind, FilePicker, PickedFile} from '../exchange';

const ACCEPTED: Record<FileKind, string> = {
  // Naming the formats makes Safari convert a HEIC photograph.
  image: 'image/jpeg,image/png,image/webp,image/gif,image/avif,image/tiff',
  video: 'video/mp4,video/quicktime,video/webm',
  pdf: 'application/pdf',
  spreadsheet: '.csv,.tsv,.txt,.xlsx,.xls',
};

const toPicked = (files: FileList | null | undefined): PickedFile[] =>
  [...(files ?? [])].map(file => ({
    name: file.name,
    size: file.size,
    part: file,
  }));

export const filePicker: FilePicker = {
  pick: (kinds, howMany) =>
    new Promise(resolve => {
      const input = document.body.appendChild(document.createElement('input'));
      const finish = (): void => {
        resolve(toPicked(input.files));
        input.remove();
      };
      Object.assign(input, {
        type: 'file',
        hidden: true,
        accept: kinds.map(kind => ACCEPTED[kind]).join(),
        multiple: howMany === 'many',
        onchange: finish,
        oncancel: finish,
      }).click();
    }),

  watchDrops(view, onDrop) {
    const element = view as unknown as HTMLElement;
    const watching = new AbortController();
    const {signal} = watching;
    element.addEventListener('dragover', event => event.preventDefault(), {
      signal,
    });
    element.addEventListener(
      'drop',
      event => {
        event.preventDefault();
        onDrop(toPicked(event.dataTransfer?.files));
      },
      {signal},
    );
    return () => watching.abort();
  },
};
