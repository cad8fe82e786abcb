interface TodoTable {
  id: string;
  user_id: string;
}

export interface TodoTables {
  todos: TodoTable;
}
