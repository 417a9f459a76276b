import { Builder } from 'flatbuffers';

import {
  OPERATORS,
  TENSOR_TYPES,
  type Field,
  type Graph,
  type Operation,
  type OperatorName,
  type Tensor,
} from './graph';

const SCHEMA_VERSION = 3;
const FILE_IDENTIFIER = 'TFL3';
const BUFFER_ALIGNMENT = 16;

class TableWriter {
  readonly builder = new Builder();

  /** A null field is left out. */
  writeTable(fields: (Field | null)[]): number {
    this.builder.startObject(fields.length);
    fields.forEach((field, slot) => {
      if (field === null) return;
      if ('int8' in field) this.builder.addFieldInt8(slot, field.int8, null);
      else if ('int32' in field)
        this.builder.addFieldInt32(slot, field.int32, null);
      else this.builder.addFieldOffset(slot, field.offset, 0);
    });
    return this.builder.endObject();
  }

  writeString(text: string): Field {
    return { offset: this.builder.createString(text) };
  }

  writeIntegers(values: number[]): Field {
    return this.writeVector(values, 4, 4, (value) =>
      this.builder.addInt32(value),
    );
  }

  writeOffsets(offsets: number[]): Field {
    return this.writeVector(offsets, 4, 4, (offset) =>
      this.builder.addOffset(offset),
    );
  }

  writeBytes(buffer: ArrayBufferLike): Field {
    return this.writeVector(
      new Int8Array(buffer),
      1,
      BUFFER_ALIGNMENT,
      (byte) => this.builder.addInt8(byte),
    );
  }

  private writeVector(
    values: ArrayLike<number>,
    elementSize: number,
    alignment: number,
    writeElement: (value: number) => void,
  ): Field {
    this.builder.startVector(elementSize, values.length, alignment);
    // FlatBuffers are written from the end to the start.
    Array.from(values).reverse().forEach(writeElement);
    return { offset: this.builder.endVector() };
  }
}

function writeTensors(writer: TableWriter, tensors: Tensor[]) {
  // The schema reserves buffer 0 for tensors without data.
  const bufferTables = [writer.writeTable([])];
  const tensorTables = tensors.map(({ shape, type, data, name }) => {
    if (data)
      bufferTables.push(writer.writeTable([writer.writeBytes(data.buffer)]));
    return writer.writeTable([
      writer.writeIntegers(shape),
      { int8: TENSOR_TYPES[type] },
      { int32: data ? bufferTables.length - 1 : 0 },
      writer.writeString(name),
    ]);
  });
  return { bufferTables, tensorTables };
}

function writeOperation(
  writer: TableWriter,
  { operator, inputs, output, options }: Operation,
  operatorIndex: number,
): number {
  const { optionsType } = OPERATORS[operator];
  const fields: Field[] = [
    { int32: operatorIndex },
    writer.writeIntegers(inputs.map(({ index }) => index)),
    writer.writeIntegers([output.index]),
  ];
  if (optionsType !== null) {
    fields.push({ int8: optionsType }, { offset: writer.writeTable(options) });
  }
  return writer.writeTable(fields);
}

function writeOperatorCode(
  writer: TableWriter,
  operator: OperatorName,
): number {
  const { code, version } = OPERATORS[operator];
  return writer.writeTable([
    { int8: code },
    null,
    { int32: version },
    { int32: code },
  ]);
}

export function serializeNetwork(
  { graph, input, output }: { graph: Graph; input: Tensor; output: Tensor },
  description: string,
): Uint8Array {
  const writer = new TableWriter();
  const { bufferTables, tensorTables } = writeTensors(writer, graph.tensors);
  const operators = [
    ...new Set(graph.operations.map(({ operator }) => operator)),
  ];
  const operationTables = graph.operations.map((operation) =>
    writeOperation(writer, operation, operators.indexOf(operation.operator)),
  );
  const subgraphTable = writer.writeTable([
    writer.writeOffsets(tensorTables),
    writer.writeIntegers([input.index]),
    writer.writeIntegers([output.index]),
    writer.writeOffsets(operationTables),
    writer.writeString('main'),
  ]);
  const codeTables = operators.map((operator) =>
    writeOperatorCode(writer, operator),
  );
  const modelTable = writer.writeTable([
    { int32: SCHEMA_VERSION },
    writer.writeOffsets(codeTables),
    writer.writeOffsets([subgraphTable]),
    writer.writeString(description),
    writer.writeOffsets(bufferTables),
  ]);
  writer.builder.finish(modelTable, FILE_IDENTIFIER);
  return writer.builder.asUint8Array();
}
