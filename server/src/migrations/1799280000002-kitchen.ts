import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Kitchen1799280000002 implements MigrationInterface {
  name = 'Kitchen1799280000002';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE fridge_items (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        name text NOT NULL,
        category text NOT NULL,
        quantity double precision NOT NULL,
        unit text NOT NULL,
        "weightGrams" double precision NOT NULL,
        "pricePaidEur" numeric(20,2),
        "addedOn" date NOT NULL,
        "expiresOn" date NOT NULL,
        "expirySource" text NOT NULL,
        status text NOT NULL,
        "statusAt" timestamptz,
        opened boolean NOT NULL,
        freezer text,
        "leftoverOf" jsonb,
        "cookLogId" uuid,
        PRIMARY KEY ("userId", id)
      );
      CREATE INDEX fridge_items_by_status ON fridge_items ("userId", status);

      CREATE TABLE portions (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        PRIMARY KEY ("userId", id)
      );

      CREATE TABLE cook_logs (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        "recipeId" uuid,
        "cookedAt" timestamptz NOT NULL,
        "cookedOn" date NOT NULL,
        "savedGrams" double precision NOT NULL,
        "savedEur" numeric(20,2) NOT NULL,
        "savedCo2Kg" double precision NOT NULL,
        PRIMARY KEY ("userId", id)
      );

      CREATE TABLE recipes (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        sequence bigserial NOT NULL,
        title text NOT NULL,
        kind text NOT NULL,
        dish text,
        minutes integer NOT NULL,
        servings integer NOT NULL,
        "haveIngredients" jsonb NOT NULL,
        "addIngredients" jsonb NOT NULL,
        steps jsonb NOT NULL,
        "without" jsonb NOT NULL,
        "kcalPerServing" double precision NOT NULL,
        "imageUrl" text,
        source text NOT NULL,
        "sharedCode" text,
        adoptions integer NOT NULL,
        favourite boolean NOT NULL,
        "createdAt" timestamptz NOT NULL,
        "lastCookedAt" timestamptz,
        "originalUserId" uuid,
        "originalId" uuid,
        deleted boolean NOT NULL,
        PRIMARY KEY ("userId", id),
        FOREIGN KEY ("originalUserId", "originalId") REFERENCES recipes ON DELETE SET NULL
      );
      CREATE INDEX recipes_by_age ON recipes ("userId", sequence) WHERE NOT deleted;
      CREATE INDEX recipes_favourite ON recipes ("userId", sequence) WHERE favourite;
      CREATE INDEX recipes_shared ON recipes ("userId") WHERE "sharedCode" IS NOT NULL;
      CREATE UNIQUE INDEX recipes_by_code ON recipes ("sharedCode") WHERE "sharedCode" IS NOT NULL;
      CREATE INDEX recipes_by_original ON recipes ("originalUserId", "originalId", "userId")
        WHERE "originalId" IS NOT NULL;

      CREATE TABLE recipe_images (
        id uuid NOT NULL,
        "userId" uuid NOT NULL,
        "recipeId" uuid NOT NULL,
        jpeg bytea NOT NULL,
        PRIMARY KEY (id),
        FOREIGN KEY ("userId", "recipeId") REFERENCES recipes ON DELETE CASCADE
      );
      CREATE UNIQUE INDEX recipe_images_by_recipe ON recipe_images ("userId", "recipeId");

      CREATE TABLE adoptions (
        "sharerId" uuid NOT NULL,
        "recipeId" uuid NOT NULL,
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        "at" timestamptz NOT NULL,
        PRIMARY KEY ("sharerId", "recipeId", "userId"),
        FOREIGN KEY ("sharerId", "recipeId") REFERENCES recipes ON DELETE CASCADE
      );
      CREATE INDEX adoptions_by_adopter ON adoptions ("userId");

      CREATE TABLE week_plans (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        "weekStart" date NOT NULL,
        days jsonb NOT NULL,
        "passedOver" jsonb NOT NULL,
        PRIMARY KEY ("userId")
      );

      CREATE TABLE shopping_items (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        name text NOT NULL,
        quantity double precision NOT NULL,
        unit text NOT NULL,
        aisle text NOT NULL,
        bought boolean NOT NULL,
        "fromPlanId" uuid,
        status text NOT NULL,
        edited boolean NOT NULL,
        PRIMARY KEY ("userId", id)
      );
      CREATE INDEX shopping_items_by_status ON shopping_items ("userId", status, "fromPlanId");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE shopping_items, week_plans, adoptions, recipe_images, recipes, cook_logs, portions, fridge_items',
    );
  }
}
