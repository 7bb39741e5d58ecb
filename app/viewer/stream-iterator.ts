// PDF.js reads streams with `for await`, which older Safari lacks.
async function* values(this: ReadableStream): AsyncGenerator {
  const reader = this.getReader();
  try {
    for (let read = await reader.read(); !read.done; read = await reader.read()) yield read.value;
  } finally {
    reader.releaseLock();
  }
}

if (!(Symbol.asyncIterator in ReadableStream.prototype)) {
  Object.assign(ReadableStream.prototype, { [Symbol.asyncIterator]: values });
}
