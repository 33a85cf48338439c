import { splitList } from '../words';

/** What search suggests first, the most usual at the top. */
export const EVERYDAY_FOODS =
  splitList(`milk, egg, tomato, chicken, cheese, bread, butter, potato, onion, carrot,
  yogurt, apple, banana, pasta, rice, ham, lettuce, cucumber, garlic, lemon, mushroom, bell pepper, courgette,
  broccoli, spinach, chicken breast, minced beef, bacon, salmon, cheddar, cream, sausage, avocado, strawberry,
  orange, leek, mozzarella, parmesan, beef, pork, tuna, peas, cauliflower, cabbage, celery, green beans, aubergine,
  cherry tomato, spring onion, sweet potato, crème fraîche, feta, cream cheese, greek yogurt, chicken thigh, prawn,
  cod, pear, grape, blueberry, raspberry, lime, peach, parsley, basil, coriander, mint, ginger, chilli, sweetcorn,
  chickpeas, lentils, tofu, flour, sugar, olive oil, oats, spaghetti, noodles, tortilla, baguette, turkey, lamb,
  lardons, goat's cheese, emmental, sour cream, smoked salmon, tinned tuna, tinned tomatoes, coconut milk, hummus,
  pesto, mayonnaise, ketchup, mustard, soy sauce, honey, jam, peanut butter, orange juice, kale, rocket, beetroot,
  asparagus, radish, butternut squash, melon, mango, pineapple, kiwi, couscous, chorizo, chocolate, salt`);
