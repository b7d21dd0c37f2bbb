import { File, Paths } from '../fileSystem';

let prints = 0;

/** No PDF engine runs here, so the file holds the HTML that it would have been rendered from. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  const file = new File(Paths.cache, 'Print', `${++prints}.pdf`);
  file.create({ intermediates: true });
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
});
