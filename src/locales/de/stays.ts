export const stays = {};
