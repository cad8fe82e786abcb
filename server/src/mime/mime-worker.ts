export default function runMimeTask(): never {
  throw new Error('The MIME worker is not implemented');
}
