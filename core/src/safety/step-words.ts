/** What follows one of these goes into the dish, */
export const ADDING = `add, stir in, stir through, mix in, fold in, fold through, whisk in, beat in, blend in, toss in,
  throw in, tip in, pour in, swirl in, crumble in, crumble over, pour over, spoon over, grate over, scatter over,
  sprinkle over, sprinkle on, sprinkle in, drizzle over, scatter, sprinkle, drizzle, ajouter, ajoutez, rajouter,
  rajoutez, incorporer, incorporez, verser, versez`;

/** and so does what follows "with", "de" or "avec" after one of these. */
export const DRESSING = `dot season finish serve served toss mix spread brush rub coat dress fill stuff garnir
  garnissez assaisonner assaisonnez accompagner accompagnez accompagné badigeonner badigeonnez tartiner tartinez
  servir servez`;

/** After these it can hardly be anything but food, while one may serve with tongs or season with care. */
export const TOPPING = `sprinkle sprinkled scatter scattered top topped garnish garnished decorate drizzle drizzled
  dust dusted parsemer parsemez parsemé saupoudrer saupoudrez saupoudré décorer décorez arroser arrosez napper nappez`;

export const MEASURES = `g ml cl oz cup tbsp tsp tablespoon teaspoon spoon spoonful dollop handful pinch dash splash
  drop cube tin can jar packet sachet cuillère cuillerée pincée poignée trait goutte peu`;

/** These end the list of what is added. */
export const AFTER_ADDITIONS = `to into onto in on over across around through between among under at for from by
  with until till then so as if when while once before after that which you is are dans sur sous entre en par
  pour avec puis jusqu si quand lorsque avant après pendant qui que sans hors autour selon`;

/** What a recipe makes along the way, and what it makes it with. */
export const KITCHEN_THINGS = `them those thing everything something anything what whatever whichever ingredient
  mixture remainder filling topping layer base batch crumble crust solids drippings aromatics veg veggies florets
  lid foil paper plate leur tout toute tous autre mélange préparation appareil ingrédient garniture couche
  aromate dessus temps fois`;

/** These say nothing until another word says which: "a pinch of seasoning", "zorblax sauce". */
export const VAGUE_THINGS = `paste sauce marinade glaze rub seasoning dip syrup salad mix touch amount plenty
  grinding scattering assaisonnement sirop salade tour pointe`;
