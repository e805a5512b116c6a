// Names are camelCase in JavaScript and snake_case in the database.
import { CamelCasePlugin, Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';

// The plugin would copy the whole of each query to rename its parts, which takes longer than
// building it. So it renames only the results, and the compiler renames as it writes the SQL.
class CamelCaseResults extends CamelCasePlugin {
  transformQuery({ node }) {
    return node;
  }
}

const names = new CamelCaseResults({ maintainNestedObjectKeys: true });

class SnakeCaseCompiler extends PostgresQueryCompiler {
  sanitizeIdentifier(name) {
    return super.sanitizeIdentifier(names.snakeCase(name));
  }
}

class SnakeCaseDialect extends PostgresDialect {
  createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}

export const queryBuilderOn = pool =>
  new Kysely({ dialect: new SnakeCaseDialect({ pool }), plugins: [names] });
