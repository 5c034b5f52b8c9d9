import {InvalidArgumentError, Option} from 'commander';

export interface DataOptions {
  data: string;
}

function folder(path: string) {
  if (path === '') {
    throw new InvalidArgumentError('Give a folder.');
  }
  return path;
}

export const dataOption = (defaultFolder = 'data') =>
  new Option('--data <dir>', 'the folder of the SQLite database')
    .argParser(folder)
    .default(defaultFolder);

export const wholeNumber = (min: number, max: number) => (text: string) => {
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new InvalidArgumentError(
      `Give a whole number from ${min} to ${max}.`,
    );
  }
  return value;
};

export const portOption = () =>
  new Option('--port <n>', 'the port to listen on; 0 takes a free one')
    .argParser(wholeNumber(0, 65_535))
    .default(3000);
