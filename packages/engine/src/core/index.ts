export { Fault, FAULT_CODES, faultRecordOf, type FaultCode, type FaultRecord } from './fault';
export {
  isJsonObject,
  jsonObjectSchema,
  jsonSchema,
  nestsTooDeep,
  type Json,
  type JsonObject,
  parseJson,
} from './json';
