export { MemoryPhone, pickedFile } from './memory-phone';
