import { writeCatalogSets } from './catalogSets';
import { writeJoiningLetters } from './joiningLetters';
import { writeLanguages } from './languages';
import { writeUnicodeBlocks } from './unicodeBlocks';

writeLanguages();
writeUnicodeBlocks();
writeJoiningLetters();
writeCatalogSets();
